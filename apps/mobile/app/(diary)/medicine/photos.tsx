export { GalleryScreen as default } from '@/features/photos/GalleryScreen';
