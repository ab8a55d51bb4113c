export { preloadCaseFile } from './api/queries';
export { CasePane, CasePaneSkeleton } from './ui/CasePane';
