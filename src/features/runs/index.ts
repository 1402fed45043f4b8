export { RunProgressCard } from './RunProgressCard';
