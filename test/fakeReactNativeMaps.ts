import {useEffect, useImperativeHandle, type ReactNode, type Ref} from 'react';

/** Records the camera commands, mounts and props of the stand-in for react-native-maps. */
export const nativeMap = {
  getCamera: jest.fn(),
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  onMount: jest.fn(),
  onRender: jest.fn(),
};

export const PROVIDER_GOOGLE = 'google';
export const Marker = jest.fn();
export const Polyline = jest.fn();

export default function MapView(props: {ref: Ref<unknown>; children: ReactNode}) {
  nativeMap.onRender(props);
  useImperativeHandle(props.ref, () => nativeMap);
  useEffect(() => void nativeMap.onMount(), []);
  return props.children;
}
