export { useCaseCounts } from './api/queries';
export { useQueue, type Queue } from './model/use-queue';
export { CaseList } from './ui/CaseList';
export { CountCards } from './ui/CountCards';
export { QueueFilters } from './ui/QueueFilters';
