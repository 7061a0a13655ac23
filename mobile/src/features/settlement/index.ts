export { StatementButton } from './StatementButton';
export { StatementCard } from './StatementCard';
