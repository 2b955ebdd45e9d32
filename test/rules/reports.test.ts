import { describeCollectionAccess } from './support/rulesFixture';

for (const name of [
  'eventReports',
  'reportBaselines',
  'pendingReports',
  'drillTargets',
  'manualDrills',
]) {
  describeCollectionAccess({ name, getters: [] });
}
