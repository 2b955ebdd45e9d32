rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // A function that reads a missing document or field fails, and a failure denies.
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCallerId() {
      return getData('accountLinks', request.auth.uid).account_id;
    }

    function getCaller() {
      return getData('accounts', getCallerId());
    }

    function isInDistrict(caller, districtId) {
      return caller.enabled && caller.district_id == districtId;
    }

    function isParticipant(caller, data) {
      return isInDistrict(caller, data.district_id)
        && (caller.role == 'district_admin'
          || (caller.school_id != null && caller.school_id == data.school_id));
    }

    function isAdministrator(caller, data) {
      return caller.role != 'staff' && isParticipant(caller, data);
    }

    function isOwner(caller, accountId) {
      return caller.enabled && caller.id == accountId;
    }

    function isOwnerOrAdministrator(caller, data, ownerField) {
      return isParticipant(caller, data) && (caller.role != 'staff' || data[ownerField] == caller.id);
    }

    // Exactly-once writes read their document first, so its absence must be readable.
    function isMissing() {
      return resource == null && getCaller().enabled;
    }

    // Only one's own absence is readable: another's would reveal who has not responded.
    function isOwnMissingRow(id) {
      return resource == null && id.matches('.*_' + getCallerId());
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isInActiveEvent(caller, data) {
      let event = getData('events', data.event_id);
      return event.state == 'active'
        && event.district_id == data.district_id
        && event.school_id == data.school_id
        && isParticipant(caller, event);
    }

    // Written by their owner.

    match /staffStatus/{id} {
      function isValidStatus(caller, data) {
        return hasExactly(data, ['district_id', 'school_id', 'event_id', 'account_id', 'status',
            'note', 'location', 'client_id', 'call_id', 'installation_id', 'revision',
            'first_responded_at', 'updated_at'])
          && id == data.event_id + '_' + data.account_id
          && isOwner(caller, data.account_id)
          && isInActiveEvent(caller, data)
          && ((data.status == 'safe' && data.call_id == null)
            || (data.status == 'need_help' && isUuid(data.call_id)))
          && isOptionalText(data.note, 200)
          && isOptionalText(data.location, 40)
          && isUuid(data.client_id)
          && isUuid(data.installation_id)
          && data.updated_at == request.time;
      }
      allow get: if isOwnMissingRow(id);
      allow read: if isOwnerOrAdministrator(getCaller(), resource.data, 'account_id');
      allow create: if isValidStatus(getCaller(), request.resource.data)
        && request.resource.data.revision == 1
        && request.resource.data.first_responded_at == request.time;
      allow update: if isValidStatus(getCaller(), request.resource.data)
        && request.resource.data.revision == resource.data.revision + 1
        && request.resource.data.first_responded_at == resource.data.first_responded_at;
    }

    match /messages/{id} {
      function isValidMessage(caller, data) {
        return hasExactly(data, ['district_id', 'school_id', 'event_id', 'sender_id', 'body',
            'client_id', 'sent_at'])
          && isUuid(id)
          && id == data.client_id
          && isOwner(caller, data.sender_id)
          && isInActiveEvent(caller, data)
          && isText(data.body, 1000)
          && data.sent_at == request.time;
      }
      allow get: if isMissing();
      allow read: if isParticipant(getCaller(), resource.data);
      allow create: if isValidMessage(getCaller(), request.resource.data);
    }

    match /receipts/{id} {
      function isValidReceipt(caller, data) {
        return hasExactly(data, ['district_id', 'school_id', 'event_id', 'account_id', 'seen_at'])
          && id == data.event_id + '_' + data.account_id
          && isOwner(caller, data.account_id)
          && isInActiveEvent(caller, data)
          && data.seen_at == request.time;
      }
      allow get: if isOwnMissingRow(id);
      allow read: if isOwnerOrAdministrator(getCaller(), resource.data, 'account_id');
      allow create: if isValidReceipt(getCaller(), request.resource.data);
    }

    match /devices/{id} {
      function isValidDevice(caller, data) {
        return hasExactly(data, ['account_id', 'district_id', 'school_id', 'role', 'is_responder',
            'push_token', 'platform', 'app_version', 'alerts_allowed', 'critical_allowed',
            'updated_at'])
          && isOwner(caller, data.account_id)
          && id.matches(data.account_id + '_[0-9a-f]{64}')
          && data.district_id == caller.district_id
          && data.school_id == caller.school_id
          && data.role == caller.role
          && data.is_responder == caller.is_responder
          && isText(data.push_token, 4096)
          && data.platform in ['ios', 'android']
          && isText(data.app_version, 40)
          && data.alerts_allowed is bool
          && data.critical_allowed is bool
          && data.updated_at == request.time;
      }
      allow read, delete: if isOwner(getCaller(), resource.data.account_id);
      allow create, update: if isValidDevice(getCaller(), request.resource.data);
    }

    // Written only by the server. A collection that is not listed is not readable either.

    match /districts/{id} {
      allow get: if isInDistrict(getCaller(), id);
    }

    match /schools/{id} {
      allow get: if isParticipant(getCaller(), {'district_id': resource.data.district_id, 'school_id': id});
      allow list: if isParticipant(getCaller(), {'district_id': resource.data.district_id, 'school_id': null});
    }

    match /actionSettings/{id} {
      allow read: if isParticipant(getCaller(), resource.data);
    }

    match /accounts/{id} {
      // A disabled account can read itself, which is how its open app learns to sign out.
      allow get: if getCallerId() == id;
      allow read: if isAdministrator(getCaller(), resource.data);
    }

    match /directory/{id} {
      allow get: if isInDistrict(getCaller(), resource.data.district_id);
    }

    match /events/{id} {
      function canReadEvent(caller, event) {
        return isParticipant(caller, event)
          && (event.state in ['active', 'ended'] || caller.role != 'staff' || event.started_by == caller.id);
      }
      allow get: if isMissing();
      allow read: if canReadEvent(getCaller(), resource.data);
    }

    match /helpCalls/{id} {
      function canReadCall(caller, call) {
        return isParticipant(caller, call)
          && (caller.role != 'staff' || call.caller_id == caller.id || (caller.is_responder && call.is_assistance));
      }
      allow read: if canReadCall(getCaller(), resource.data);
    }

    match /rollCalls/{id} {
      allow read: if isOwnerOrAdministrator(getCaller(), resource.data, 'assigned_to');
    }

    match /rollCallEntries/{id} {
      allow read: if isOwnerOrAdministrator(getCaller(), resource.data, 'assigned_to');
    }

    match /{collection}/{id} {
      allow read: if collection in ['classGroups', 'students', 'sightings', 'eventDeliveries']
        && isAdministrator(getCaller(), resource.data);
    }
  }
}
