import type { Controllers } from '../controllers/controllers';
import { createRequiredContext } from './createRequiredContext';

export const [ControllersContext, useControllers] =
  createRequiredContext<Controllers>('ControllersContext');
