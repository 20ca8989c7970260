export const en = {
  take: 'Take photo',
  add: 'Add photos',
  refusedTitle: 'No access to the camera or photos',
  photo: 'Photo {{number}} of {{total}}',
  pending: 'Pending',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  remove: 'Remove photo',
};
