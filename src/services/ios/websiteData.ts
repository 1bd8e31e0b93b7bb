import type { WebsiteData } from '../WebsiteData';
import { systemModule } from './system';

export const websiteData: WebsiteData = {
  removeForDomains: domains => systemModule.removeWebsiteData(domains),
  removeAll: () => systemModule.removeAllWebsiteData(),
};
