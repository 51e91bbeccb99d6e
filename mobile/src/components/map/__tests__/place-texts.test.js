import { placeTexts, withLabelIfItFits } from "../place-texts";
import { fitted } from "../projection";

const FRAME = { width: 288, height: 150 };
const MIDDLE = { lat: 26.6, lng: 81.36 };

function scaleCorner(drop, frame = FRAME) {
  const markers = [MIDDLE, drop].map((point) => ({ ...point, label: "Near Haidargarh" }));
  const { scaleBox } = placeTexts({ places: [], markers, view: fitted(markers, frame), frame });
  return scaleBox && `${scaleBox.top === 0 ? "top" : "bottom"} ${scaleBox.left === 0 ? "left" : "right"}`;
}

test("the scale leaves the corner where a marker's label is", () => {
  expect(scaleCorner({ lat: 26.4, lng: 81.96 })).toBe("bottom left");
  expect(scaleCorner({ lat: 26.4, lng: 80.76 })).toBe("bottom right");
});

test("a map with no free corner has no scale", () => {
  expect(scaleCorner({ lat: 26.3, lng: 81.36 })).toBeUndefined();
});

test("no name is printed across the line", () => {
  const frame = { width: 328, height: 400 };
  const line = [MIDDLE, { lat: 27, lng: 81.36 }];
  const places = [
    { name: "Usmanpur", kind: "village", lat: 26.75, lng: 81.33 },
    { name: "Asandra", kind: "village", lat: 26.85, lng: 81.4 }
  ];
  const { labels } = placeTexts({ places, markers: line, line, view: fitted(line, frame), frame });
  expect(labels.map(({ name }) => name)).toEqual(["Asandra"]);
});

test("the ends keep their labels, except on a map too low to hold them", () => {
  const ends = [
    { ...MIDDLE, label: "Zaidpur" },
    { lat: 26.9, lng: 81.2, label: "Barabanki" }
  ];
  const labelsAt = (height) => {
    const frame = { ...FRAME, height };
    return ends.map((end) => withLabelIfItFits(end, fitted(ends, frame), frame).label);
  };
  expect(labelsAt(125)).toEqual(["Zaidpur", "Barabanki"]);
  expect(labelsAt(100)).toEqual([undefined, undefined]);
});
