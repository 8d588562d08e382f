import type { Feature } from '@/shared/routes';
import { Viewer } from './containers/viewer/Viewer';

export { Viewer };
export { DocumentCard } from './components/DocumentCard';
export { MediaCarousel } from './components/MediaCarousel';
export { MediaThumbnail } from './components/MediaThumbnail';
export { Picture } from './components/Picture';
export { Pill } from './components/Pill';
export { AttachmentsField } from './containers/attachments/AttachmentsField';
export { FormPicture } from './containers/attachments/FormPicture';
export { PictureField } from './containers/attachments/PictureField';
export { describeMedia } from './services/labels';
export { tileRatio } from './services/shape';
export { savedUploads, type SavedUpload } from './services/uploadQueue';
export { useFormUploads } from './services/useFormUploads';
export { useUploads, type Uploads } from './services/useUploads';
export { openViewer } from './services/viewer';

export const mediaFeature: Feature = { screens: {}, Background: Viewer };
