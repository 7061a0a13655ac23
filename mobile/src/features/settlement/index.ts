export { StatementButton, StatementCard } from './StatementCard';
