import { fleetApi, ridesApi, runsApi } from '@hoopbell/domain';
import {
  moveRidesWithClass,
  setUsualRide,
} from '../flows/shuttle/setUsualRide';
import { listPupils, logSharedList, readRunDay } from '../services/shuttle/day';
import { readDayPlan } from '../services/shuttle/dayPlans';
import { addRunEvents } from '../services/shuttle/events';
import {
  addToFleet,
  editInFleet,
  readFleet,
  retireFromFleet,
} from '../services/shuttle/fleet';
import { readVanRecord } from '../services/shuttle/record';
import { exportVanRecord } from '../services/shuttle/recordFile';
import {
  askForRide,
  declineRideRequest,
  withdrawRideRequest,
} from '../services/shuttle/requests';
import { setDayPlan } from '../services/shuttle/setDayPlan';
import { sayNotRiding } from '../services/shuttle/skips';
import { listChildTrips } from '../services/shuttle/trips';
import {
  listFamilyRides,
  listUsualRides,
  readUsualRide,
} from '../services/shuttle/usualRides';
import { created, route } from './route';

export const shuttleRoutes = [
  route(runsApi.day, readRunDay),
  route(runsApi.pupils, listPupils),
  route(runsApi.listShared, logSharedList),
  route(runsApi.addEvents, addRunEvents),
  route(runsApi.dayPlan, readDayPlan),
  route(runsApi.setDayPlan, setDayPlan),
  route(ridesApi.ofBranch, listUsualRides),
  route(ridesApi.usual, readUsualRide),
  route(ridesApi.setUsual, setUsualRide),
  route(ridesApi.moveWithClass, moveRidesWithClass),
  route(ridesApi.decline, declineRideRequest),
  route(ridesApi.ofFamily, listFamilyRides),
  route(ridesApi.ask, askForRide),
  route(ridesApi.withdraw, withdrawRideRequest),
  route(ridesApi.ofChild, listChildTrips),
  route(ridesApi.skip, sayNotRiding),
  route(fleetApi.fleet, readFleet),
  route(fleetApi.addVan, addToFleet('vans'), created),
  route(fleetApi.editVan, editInFleet('vans')),
  route(fleetApi.retireVan, retireFromFleet('vans')),
  route(fleetApi.addStop, addToFleet('stops'), created),
  route(fleetApi.editStop, editInFleet('stops')),
  route(fleetApi.retireStop, retireFromFleet('stops')),
  route(fleetApi.record, readVanRecord),
  route(fleetApi.recordFile, exportVanRecord),
];
