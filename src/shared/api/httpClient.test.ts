import type {AxiosAdapter} from 'axios';
import {sendRequest} from './httpClient';

it('gives a Blob without a type the type of its response', async () => {
  const adapter: AxiosAdapter = config =>
    Promise.resolve({
      config,
      status: 200,
      statusText: '',
      headers: {'content-type': 'application/pdf'},
      data: new Blob(['%PDF']),
    });

  const content = await sendRequest<Blob>({url: '/run-sheet', responseType: 'blob', adapter});

  expect(content.type).toBe('application/pdf');
});
