/** To one decimal; undefined until the first rating. */
export const ratingAvgOf = ({ ratingSum, ratingCount }) =>
  ratingCount > 0 ? Math.round((ratingSum / ratingCount) * 10) / 10 : undefined;
