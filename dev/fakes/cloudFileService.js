import { createServiceError } from '../../src/services/createServiceError';

export const TEST_LOGIN = {
  accountLabel: 'modeler@example.com',
  token: 'fake-cloud-token',
};

const SLOW_DELAY_MS = 20000;

export function createFakeCloudFileService(fileSystem, network) {
  const uploads = [];
  let mode = 'succeed';
  let delayMs = SLOW_DELAY_MS;

  async function assertAvailable() {
    if (mode === 'unreachable' || !(await network.isOnline())) {
      throw createServiceError('network', 'The cloud service is unreachable');
    }
    if (mode === 'refuse') {
      throw createServiceError('auth', 'The cloud service refused the token');
    }
  }

  return {
    async connect({ provider, accountLabel }) {
      return {
        provider,
        accountLabel: accountLabel || TEST_LOGIN.accountLabel,
        token: TEST_LOGIN.token,
      };
    },
    async disconnect() {},
    async upload(path, name, { signal, onSheetOpen } = {}) {
      await assertAvailable();
      const bytes = await fileSystem.readFile(path);
      if (mode === 'cancelSheet' || mode === 'slowSheet') {
        onSheetOpen?.();
      }
      if (mode === 'cancelSheet') {
        return false;
      }
      if (mode === 'slow' || mode === 'slowSheet') {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      if (signal?.aborted) {
        return false;
      }
      fileSystem.addFile(`/tmp/cloud/${name}`, bytes);
      uploads.push({ name, bytes });
      return true;
    },

    uploads,
    setMode(nextMode, nextDelayMs = SLOW_DELAY_MS) {
      mode = nextMode;
      delayMs = nextDelayMs;
    },
  };
}
