import { getNotification, registerPush, type Notification } from '@petri/contract/notifications';
import { api } from '@/services/api';
import { reportError } from '@/services/crashReports';
import { onFrame } from '@/services/socket/socket';

interface Push {
  /** Asks for pushes to this device until its session ends. */
  register(token: string): Promise<void>;
  /** Gives the function that ends the subscription. */
  onReceive(handler: (notification: Notification) => void): () => void;
}

/** Delivers over Petri's own socket, so it does not wake a closed app. */
export const push: Push = {
  register: (token) => api(registerPush, { body: { token } }),
  onReceive: (handler) =>
    onFrame((frame) => {
      if (frame.type !== 'push' || !frame.notificationId) return;
      api(getNotification, { params: { id: frame.notificationId } }).then(handler, reportError);
    }),
};
