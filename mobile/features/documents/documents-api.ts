import type { Call } from '@/services/http';
import { printPdf, savePdf, sharePdf } from '@/services/pdf';
import { toast } from '@/services/toast';
import { api, callServer } from '@/store/api';

const ACTS = { print: printPdf, share: sharePdf, save: savePdf };

export interface PdfJob extends Pick<Call, 'url' | 'params'> {
  act: keyof typeof ACTS;
  name: string;
}

export const { useTakePdfMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Hands the file to the device here, so that its bytes stay out of the store. */
    takePdf: build.mutation<null, PdfJob>({
      async queryFn({ act, name, ...call }, context) {
        const answer = await callServer<ArrayBuffer>(
          { ...call, responseType: 'arraybuffer' },
          context,
        );
        if (answer.error) return answer;
        // Not awaited: on iOS a share that is begun and then dropped never settles.
        ACTS[act]({ name, content: new Uint8Array(answer.data) }).catch(() =>
          toast.error(`This device couldn't ${act} the PDF. Try again.`),
        );
        return { data: null };
      },
    }),
  }),
});
