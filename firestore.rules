rules_version = '2';

// Whatever is not allowed here is refused. Households, roles, key grants and
// invites are written only by the Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /households/{householdId} {
      function isUser(uid) {
        return request.auth != null && request.auth.uid == uid;
      }

      function isMember() {
        return request.auth != null
          && exists(/databases/$(database)/documents/households/$(householdId)/members/$(request.auth.uid));
      }

      // Someone who is out still holds the old keys, so nothing new may use them.
      function isUsableEpoch(epoch) {
        let household = get(/databases/$(database)/documents/households/$(householdId)).data;
        return epoch is int && epoch == household.epoch && !household.rotationDue;
      }

      function isText(value, maxLength) {
        return value is string && value.size() > 0 && value.size() <= maxLength;
      }

      allow get: if isMember();

      match /members/{uid} {
        function isProfile(profile) {
          return profile.keys().hasOnly(['epoch', 'ciphertext'])
            && isText(profile.ciphertext, 1024)
            && isUsableEpoch(profile.epoch);
        }

        // A phone reads its own document to learn that it has been removed.
        allow get: if isUser(uid);
        allow read: if isMember();
        allow update: if isUser(uid)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['profile'])
          && isProfile(request.resource.data.profile);
      }

      match /changes/{changeId} {
        function isChange(change) {
          return change.keys().hasOnly(['authorUid', 'deviceId', 'at', 'epoch', 'ciphertext'])
            && isUser(change.authorUid)
            && isText(change.deviceId, 64)
            && change.at == request.time
            && isText(change.ciphertext, 256000)
            && isUsableEpoch(change.epoch);
        }

        allow read: if isMember();
        allow create: if isMember() && isChange(request.resource.data);
      }
    }
  }
}
