export { useDeciding } from './model/use-deciding';
export { ActionButtons } from './ui/ActionButtons';
export { DecisionDialog } from './ui/DecisionDialog';
