rules_version = '2';

// The app has no accounts, so the server owns every document. The Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
