export interface SiteViewProps {
  url: string;
}
