import type { Handlers } from '../controllers/handler';
import { sendPhoto } from '../controllers/photos';
import { getBatch, getEvent, listBatches, listEvents } from '../services/batches/read';
import { listConflicts, resolveConflict } from '../services/conflicts/resolve';
import { collectStop } from '../services/driving/collect';
import { departRoute, startRoute } from '../services/driving/depart';
import { addPhoto } from '../services/driving/photos';
import { skipStop } from '../services/driving/skip';
import { decideCorrection, raiseCorrection } from '../services/manifests/corrections';
import { getManifest, listManifests } from '../services/manifests/detail';
import { fillManifest } from '../services/manifests/fill';
import { voidManifest } from '../services/manifests/void';
import { getLoad, listLoads } from '../services/receiving/loads';
import { receiveLoad } from '../services/receiving/receive';
import { disposeBatch, rejectBatch, settleRejection } from '../services/receiving/treat';
import {
  cancelRequest,
  createRequest,
  deleteRequest,
  getRequest,
  listRequests,
  updateRequest,
} from '../services/requests';
import { cancelRoute, checkRoute, createRoute, updateRoute } from '../services/routes/plan';
import { getRoute, getStop, getToday, listRoutes, listStops } from '../services/routes/read';
import { sign } from '../services/signatures/sign';

export const recordRoutes = {
  listBatches,
  getBatch,
  listEvents,
  getEvent,
  getPhoto: sendPhoto,
  startRoute,
  collectStop,
  skipStop,
  addPhoto,
  sign,
  departRoute,
  listRequests,
  getRequest,
  createRequest,
  updateRequest,
  deleteRequest,
  cancelRequest,
  listRoutes,
  getRoute,
  getToday,
  listStops,
  getStop,
  checkRoute,
  createRoute,
  updateRoute,
  cancelRoute,
  listLoads,
  getLoad,
  receiveLoad,
  disposeBatch,
  rejectBatch,
  settleRejection,
  listManifests,
  getManifest,
  fillManifest,
  voidManifest,
  raiseCorrection,
  decideCorrection,
  listConflicts,
  resolveConflict,
} satisfies Handlers;
