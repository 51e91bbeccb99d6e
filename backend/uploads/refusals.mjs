import { defineRefusals } from "../http/refusal.mjs";

export const refusals = defineRefusals({
  invalid_image: [400, "Send one whole JPEG, PNG or WebP image in the field `file`."],
  image_too_large: [413, "The image has more than 50 million pixels."],
  // Not a 429: the phone would retry that, and hold up the trip steps queued behind the photo.
  too_many_uploads: [409, "Too many photos for one day. Try again tomorrow."],
  photo_missing: [400, "This is not a photo that you uploaded. Upload it again."]
});
