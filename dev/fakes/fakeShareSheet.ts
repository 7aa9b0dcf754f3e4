import type {ShareSheet} from '../../src/services/device/shareSheet';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeFileSystem} from './fakeFileSystem';

export interface ShareRequest {
  subject: string;
  message?: string;
  file?: {name: string; content: string};
}

export type PresentShareRequest = (request: ShareRequest) => Promise<void>;

export interface FakeShareSheet extends ShareSheet {
  /** Returns every sheet that was opened, oldest first. */
  getRequests(): ShareRequest[];
}

/** Without `presentRequest`, the sheet closes at once. */
export function createFakeShareSheet(
  scenarioStore: ScenarioStore,
  fileSystem: FakeFileSystem,
  presentRequest?: PresentShareRequest,
): FakeShareSheet {
  const requests: ShareRequest[] = [];

  async function openSheet(request: ShareRequest): Promise<void> {
    const {shareOutcome} = scenarioStore.getScenario();
    if (shareOutcome === 'fails') {
      throw new Error('No activity found to handle the intent');
    }
    requests.push(request);
    await presentRequest?.(request);
  }

  return {
    getRequests: () => requests,
    shareText: openSheet,
    async sharePdf({path, ...text}) {
      const content = fileSystem.readFile(path);
      if (!path.startsWith(fileSystem.cacheDirectory) || !content) {
        throw new Error(`path "${path}" is not a file in the cache directory`);
      }
      return openSheet({
        ...text,
        file: {name: path.slice(path.lastIndexOf('/') + 1), content},
      });
    },
  };
}
