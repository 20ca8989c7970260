export { AddPhotos } from './AddPhotos';
export { PhotoGrid } from './PhotoGrid';
export { Picture, type Photo } from './Picture';
