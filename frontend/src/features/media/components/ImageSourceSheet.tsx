import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { reportError } from '@/api/config';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/ToastHost';

import { pickImage, type ImageOrigin, type PickedFile } from '../pickers';

interface ImageSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Receives the resized image; pass it to `useMediaUpload().start`. */
  onPick: (file: PickedFile) => void;
  /** Lets the user crop to a square. */
  isSquare?: boolean;
}

/** The system's photo picker needs no permission, so the library stays open after a refusal. */
export function ImageSourceSheet({
  isOpen,
  onClose,
  onPick,
  isSquare = false,
}: ImageSourceSheetProps) {
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  function closeSheet() {
    setIsCameraRefused(false);
    onClose();
  }

  async function chooseImage(origin: ImageOrigin) {
    try {
      if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        setIsCameraRefused(true);
        return;
      }
      closeSheet();
      const file = await pickImage(origin, isSquare);
      if (file) {
        onPick(file);
      }
    } catch (error) {
      reportError(error);
      showToast({ type: 'error', message: "That photo couldn't be opened. Try another one." });
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title="Add a photo">
      {isCameraRefused && (
        <Notice
          tone="warning"
          icon="camera-off"
          title="Camera access is off"
          message="Choose a photo from your library, or allow the camera in your phone's settings."
        />
      )}
      <ListGroup>
        {!isCameraRefused && (
          <ListItem
            icon="camera"
            title="Take a photo"
            hasChevron={false}
            onPress={() => void chooseImage('camera')}
          />
        )}
        <ListItem
          icon="image"
          title="Choose from library"
          hasChevron={false}
          onPress={() => void chooseImage('library')}
        />
        {isCameraRefused && (
          <ListItem
            icon="settings"
            title="Open settings"
            hasChevron={false}
            onPress={() => void openSettings()}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
