export const incidentErrorMessages = {
  invalid_incident_transition: 'This incident has already been reviewed.',
  incident_not_reportable: 'This incident isn’t marked as reportable. Change the assessment first.',
  invalid_image: 'That file isn’t a photo Rosella can read. Use a JPEG, PNG or WebP.',
  image_too_large: 'That photo is too large. The limit is 10 MB and 50 megapixels.',
  too_many_photos: ({ maxPhotoCount }) => `An incident can have up to ${maxPhotoCount} photos.`,
  already_public_holiday: ({ name }) => `That day is already a public holiday: ${name}.`,
};
