export { EnquiryRow } from './EnquiryRow';
export { QuoteBookingRequest } from './quote/QuoteBookingRequest';
