import { Linking } from 'react-native';
import type { IncomingFile } from '@/services/services';
import { createIncomingFile } from './incomingFile';

export function subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void {
  let isSubscribed = true;

  // Linking drops an event that has no listener, so the subscription precedes the query.
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(createIncomingFile(url))
  );
  Linking.getInitialURL().then(
    url => {
      if (url && isSubscribed) {
        listener(createIncomingFile(url));
      }
    },
    error => console.warn('Linking.getInitialURL() failed', error)
  );

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
