import type {StackRoutes} from './routes';

// Types useNavigation() in the lower layers, which cannot import from app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
