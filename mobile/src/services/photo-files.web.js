// In a browser a photo is its own data URI, so it is stored and erased with the draft or the action that holds it.
export const keepPhotoFile = async ({ base64 }) => `data:image/jpeg;base64,${base64}`;

export const removePhotoFile = (uri) => URL.revokeObjectURL(uri);

export function erasePhotosOf() {}
