import type { Services } from '../../src/services/Services';
import { startApp, type AppStore, type RunningApp } from '../../src/store/startApp';
import type { AppThunk, RootState } from '../../src/store/types';
import type { FakeServices } from '../fakes/createFakeServices';

/** Runs the app's store without screens, through launches, foregrounds and terminations. */
export class StoreDriver {
  private app: RunningApp | null = null;

  constructor(
    readonly services: FakeServices,
    private readonly flushTasks: () => Promise<void>,
  ) {}

  get isRunning(): boolean {
    return this.app !== null;
  }

  get store(): AppStore {
    if (!this.app) {
      throw new Error('store requires a running app');
    }
    return this.app.store;
  }

  get state(): RootState {
    return this.store.getState();
  }

  /** Launches the app, or returns it to the foreground. */
  async open(launchServices: Services = this.services): Promise<void> {
    if (this.app) {
      this.services.appActivity.setIsActive(true);
    } else {
      this.app = await startApp(launchServices, () => undefined);
    }
    await this.flushTasks();
  }

  async close(): Promise<void> {
    await this.app?.stop();
    this.dropProcess();
  }

  /** Forgets the app without letting it finish its work. */
  dropProcess(): void {
    this.app = null;
    this.services.screenTime.restartProcess();
  }

  async restart(): Promise<void> {
    await this.close();
    await this.open();
  }

  /** Resolves after the listeners that follow from `thunk` have finished too. */
  async dispatch<Result>(thunk: AppThunk<Promise<Result>>): Promise<Result> {
    const result = await this.store.dispatch(thunk);
    await this.flushTasks();
    return result;
  }
}
