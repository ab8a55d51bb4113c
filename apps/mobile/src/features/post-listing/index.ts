export { discardDraftsOf } from './model/drafts';
export * from './ui/ListingEditor';
export * from './ui/PostButton';
export * from './ui/CopyButton';
