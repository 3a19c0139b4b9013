rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Repeats profileSchema in shared/profile.ts.
    function isValidProfile(profile) {
      return profile.keys().hasOnly(['nickname'])
        && profile.nickname is string
        && profile.nickname == profile.nickname.trim()
        && profile.nickname.matches('\\P{Cc}{1,24}');
    }

    match /profiles/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidProfile(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /coachUsage/{uid} {
      allow get: if isOwner(uid);
    }

    match /battles/{battleId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.participantUids;
    }
  }
}
