import { api, type Notification } from '@creative-network/contract';
import { Platform } from 'react-native';
import { call, createAccountStore, newClientId, onFrame } from '@/shared/services';

type Listener = (notification: Notification) => void;

/** Where a push vendor would plug in. */
interface PushService {
  /** Tells the server how to reach this device. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(listener: Listener): () => void;
}

const useDevice = createAccountStore<{ token: string | null }>('push-device', { token: null });

/** With no vendor, the token is our own and alerts come over the socket, so only while the app is open. */
export const pushService: PushService = {
  async register() {
    const token = useDevice.getState().token ?? newClientId();
    useDevice.setState({ token });
    await call(api.registerDevice, { body: { token, platform: Platform.OS } });
  },
  onReceive(listener) {
    return onFrame((frame) => frame.type === 'notification.new' && listener(frame.notification));
  },
};
