export interface CheckoutViewProps {
  /** The payment gateway's hosted page. */
  url: string;
  /** The gateway redirects here when the user has finished, whatever the result. */
  returnUrl: string;
  title: string;
  onReturn: () => void;
  onLoadError: () => void;
}
