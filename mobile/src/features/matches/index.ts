export { MatchesCard } from './MatchesCard';
