export { QuoteBookingRequest } from './quote/QuoteBookingRequest';
