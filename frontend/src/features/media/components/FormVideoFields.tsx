import { useFormContext, useWatch } from 'react-hook-form';

import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormUrlField } from '@/components/FormUrlField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { webUrlSchema } from '@/lib/webUrlSchema';

import { SOURCE_OPTIONS } from '../fileOrLink';
import { useSignedUrl } from '../useSignedUrl';
import { videoFieldSchema, type VideoFieldValues } from '../videoField';
import { FormFileField } from './FormFileField';
import { VideoPreview } from './VideoPreview';

const LINK_DEBOUNCE_MS = 600;
const linkUrlSchema = videoFieldSchema.shape.link.pipe(webUrlSchema);

/** An upload or a link, with its preview. It needs the `FormProvider` of a `videoFieldSchema`. */
export function FormVideoFields({ initialFileName }: { initialFileName?: string }) {
  const { control, setValue, clearErrors } = useFormContext<VideoFieldValues>();
  const [source, typedLink, mediaUrl] = useWatch({ control, name: ['source', 'link', 'mediaUrl'] });
  const linkUrl = linkUrlSchema.safeParse(useDebouncedValue(typedLink, LINK_DEBOUNCE_MS)).data;
  const uploadUrl = useSignedUrl(mediaUrl?.startsWith('/') ? mediaUrl : null).data;

  function storeDuration(url: string, durationSec: number) {
    setValue('measuredVideo', { url, durationSec });
    clearErrors('link');
  }

  return (
    <>
      <FormSegmentedField control={control} name="source" label="Source" options={SOURCE_OPTIONS} />
      {source === 'file' ? (
        <>
          <FormFileField
            control={control}
            name="mediaUrl"
            label="Video file"
            hint="MP4 or MOV, up to 50 MB. For a larger video, use a link."
            mimeTypes={['video/mp4', 'video/quicktime']}
            initialFileName={initialFileName}
          />
          {uploadUrl ? <VideoPreview key={uploadUrl} url={uploadUrl} /> : null}
        </>
      ) : (
        <>
          <FormUrlField
            control={control}
            name="link"
            label="Video link"
            hint="A direct link to an MP4 file or an .m3u8 playlist."
          />
          {linkUrl ? (
            <VideoPreview
              key={linkUrl}
              url={linkUrl}
              onMeasured={(durationSec) => storeDuration(linkUrl, durationSec)}
            />
          ) : null}
        </>
      )}
    </>
  );
}
