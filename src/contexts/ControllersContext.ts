import type { Controllers } from '../services/controllers';
import { createRequiredContext } from './createRequiredContext';

export const [ControllersContext, useControllers] =
  createRequiredContext<Controllers>('ControllersContext');
