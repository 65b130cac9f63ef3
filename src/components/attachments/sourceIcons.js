export const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'image-outline',
  files: 'file-outline',
};
