import { describeCollectionAccess } from './support/rulesFixture';

describeCollectionAccess({ name: 'schoolLinks', getters: [] });
describeCollectionAccess({ name: 'importProgress', getters: [] });
