import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormUrlField } from '@/components/FormUrlField';
import { Notice } from '@/components/Notice';
import { FormFileField } from '@/features/media/components/FormFileField';
import { VideoFrame } from '@/features/media/components/VideoFrame';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { useSignedUrl } from '@/features/media/useSignedUrl';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { webUrlSchema } from '@/lib/webUrlSchema';

import { type ModuleValues } from '../forms';

const LINK_DEBOUNCE_MS = 600;
const SOURCE_OPTIONS = [
  { value: 'file', label: 'Upload' },
  { value: 'link', label: 'Link' },
];

type VideoPreviewProps = { url: string; onMeasured?: (durationSec: number) => void };

function VideoPreview({ url, onMeasured }: VideoPreviewProps) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isLoading = status === 'idle' || status === 'loading';
  const duration = status === 'readyToPlay' ? Math.floor(player.duration) : 0;
  const durationSec = Number.isFinite(duration) ? duration : 0;

  const reportDuration = useEffectEvent(() => onMeasured?.(durationSec));
  useEffect(() => {
    if (durationSec > 0) {
      reportDuration();
    }
  }, [durationSec]);

  return (
    <>
      <VideoFrame player={player} title="Video preview" isLoading={status === 'loading'} />
      {durationSec > 0 && (
        <Notice
          tone="success"
          icon="clock"
          message={`Length: ${formatPlaybackTime(durationSec)}`}
        />
      )}
      {durationSec <= 0 && !isLoading && (
        <Notice
          tone="error"
          message="This doesn’t play as a recorded video. Use an MP4 file, not a web page or a live stream."
        />
      )}
    </>
  );
}

type VideoFieldsProps = { form: UseFormReturn<ModuleValues>; fileDescription?: string };

export function VideoFields({ form, fileDescription }: VideoFieldsProps) {
  const { control } = form;
  const [source, typedLink, mediaUrl] = useWatch({ control, name: ['source', 'link', 'mediaUrl'] });
  const link = useDebouncedValue(typedLink.trim(), LINK_DEBOUNCE_MS);
  const uploadUrl = useSignedUrl(mediaUrl?.startsWith('/') ? mediaUrl : null).data;

  function storeDuration(durationSec: number) {
    form.setValue('measuredVideo', { url: link, durationSec });
    form.clearErrors('link');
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
            initialFileName={fileDescription}
          />
          {uploadUrl ? <VideoPreview key={uploadUrl} url={uploadUrl} /> : null}
        </>
      ) : (
        <>
          <FormUrlField
            control={control}
            name="link"
            label="Video link"
            hint="A direct link to an MP4 file or an HLS playlist."
          />
          {webUrlSchema.safeParse(link).success && (
            <VideoPreview key={link} url={link} onMeasured={storeDuration} />
          )}
        </>
      )}
    </>
  );
}
