export * from './model/location';
export * from './ui/MapView';
export * from './ui/PinPicker';
export * from './ui/PinViewer';
