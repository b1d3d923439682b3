import { captureRef } from 'react-native-view-shot';
import type { Services } from '../services';

export const captureView: Services['captureView'] = (viewRef) =>
  captureRef(viewRef, { format: 'png', result: 'base64' });
