import type { Viewer } from '../accounts/sessions';
import type { AppContext } from '../platform/context';
import type { Attachment } from './attachments';

/** Whether a subject lets this viewer see a photo. One yes suffices, and its uploader always may. */
export type PhotoAccess = (context: AppContext, photo: Attachment, viewer: Viewer | null) => Promise<boolean>;
