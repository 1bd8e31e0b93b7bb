import type { Database } from '../../database/Database';
import type { Services } from '../../services/Services';

export async function finishPendingReset(_services: Services, _database: Database): Promise<void> {}
