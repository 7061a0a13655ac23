export { VerificationStatusPill } from './VerificationStatusPill';
