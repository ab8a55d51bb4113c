export * from './ui/ReportSheet';
