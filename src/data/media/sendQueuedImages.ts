import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { PickedImage } from '../../device/imagePicker';
import { api, type UploadedMedia } from '../api/endpoints.generated';
import type { AppThunk } from '../store/types';
import { imageDequeued, imageRejected, selectNextQueuedImage, type ImageTarget } from './imageQueueSlice';

const UPLOAD_TIMEOUT_MS = 120_000;
const REJECTION_STATUSES: unknown[] = [400, 403, 404, 409, 413, 415];

// The generated uploadMedia endpoint cannot take a multipart body.
const uploadApi = api.injectEndpoints({
  endpoints: build => ({
    uploadMediaForm: build.mutation<UploadedMedia, FormData>({
      query: body => ({ url: '/media', method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS }),
    }),
  }),
});

function uploadImage(image: PickedImage): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { imagePicker }) => {
    const form = new FormData();
    await imagePicker.appendImage(form, 'file', image);
    const { url } = await dispatch(uploadApi.endpoints.uploadMediaForm.initiate(form, { track: false })).unwrap();
    return url;
  };
}

function assignImage(target: ImageTarget, url: string | null): AppThunk<Promise<unknown>> {
  return dispatch =>
    target.kind === 'teamBadge'
      ? dispatch(api.endpoints.setTeamBadge.initiate({ id: target.teamId, body: { badgeUrl: url } })).unwrap()
      : dispatch(api.endpoints.setProfilePhoto.initiate({ body: { photoUrl: url } })).unwrap();
}

/** Sends the queue in order. Resolves to false when a request failed and the rest needs a later attempt. */
export function sendQueuedImages(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    for (let entry = selectNextQueuedImage(getState()); entry; entry = selectNextQueuedImage(getState())) {
      try {
        const url = entry.image && (await dispatch(uploadImage(entry.image)));
        // The user may have replaced the image or signed out during the upload.
        if (selectNextQueuedImage(getState())?.id === entry.id) {
          await dispatch(assignImage(entry.target, url));
          // The local image stays on screen until the invalidated queries hold the new URL.
          await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
          dispatch(imageDequeued(entry.id));
        }
      } catch (error) {
        const { status, data } = error as FetchBaseQueryError;
        if (!REJECTION_STATUSES.includes(status)) {
          return false;
        }
        dispatch(imageRejected({ id: entry.id, rejection: data ?? {} }));
      }
    }
    return true;
  };
}
