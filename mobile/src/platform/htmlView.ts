export interface HtmlViewProps {
  html: string;
  /** The accessible name. */
  title: string;
}
