import type { ScreenSet } from '@/navigation/routes';
import { DietsScreen } from './DietsScreen';
import { FeedingFormScreen } from './FeedingFormScreen';
import { FeedLotFormScreen } from './FeedLotFormScreen';
import { FeedLotScreen } from './FeedLotScreen';
import { FeedTableFormScreen } from './FeedTableFormScreen';
import { ProjectionScreen } from './ProjectionScreen';
import { StockMoveFormScreen } from './StockMoveFormScreen';
import { WarehouseScreen } from './WarehouseScreen';

export const screens: ScreenSet = {
  FeedingForm: FeedingFormScreen,
  Warehouse: WarehouseScreen,
  FeedLot: FeedLotScreen,
  FeedLotForm: FeedLotFormScreen,
  StockMoveForm: StockMoveFormScreen,
  Diets: DietsScreen,
  FeedTableForm: FeedTableFormScreen,
  Projection: ProjectionScreen,
};
