/** Cookies and storage of the in-app browser. */
export interface WebsiteData {
  /** `domains` are registrable domains, such as `youtube.com`. */
  removeForDomains(domains: string[]): Promise<void>;
  removeAll(): Promise<void>;
}
