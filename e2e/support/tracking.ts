import type {ApiClient} from './apiClient';
import {getDemoAddress, requestJson} from './host';

/** Reports a position at one of DEMO_ADDRESSES, as a tracker does. */
export async function sendPosition(serverUrl: string, token: string, addressText: string) {
  const {lat, lng} = await getDemoAddress(addressText);
  await requestJson(
    'POST',
    `${serverUrl}/tracking/osmand?id=${token}&lat=${lat}&lon=${lng}&speed=22.7&batt=76`,
  );
}

export async function issueTrackerToken(api: ApiClient, vehicleId: string) {
  return (await api.post<{token: string}>(`/vehicles/${vehicleId}/tracker-token`)).token;
}
