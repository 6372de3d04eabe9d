import { listWaterCatches, type Catch } from '@petri/contract/catches';
import type { RouteInput, RouteOutput } from '@petri/contract/route';
import {
  addWaterPhoto,
  deleteReview,
  deleteWaterPhoto,
  getOwnReview,
  listReviews,
  listWaterPhotos,
  listWaterSpecies,
  saveReview,
  type Review,
  type WaterPhoto,
} from '@petri/contract/waterPage';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { pickPhoto, uploadPhoto } from '@/services/photos/singlePhoto';
import { queryClient } from '@/services/queryClient';
import { useAccountId } from '@/store/session';
import { usePagedQuery, type PagedQuery } from './paging';

export type ReviewInput = RouteInput<typeof saveReview>['body'];

function refreshWaters(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['waters'] });
}

export function useWaterCatches(id: string): PagedQuery<Catch> {
  return usePagedQuery(['catches', 'water', id], (cursor, signal) =>
    api(listWaterCatches, { params: { id }, query: { cursor } }, { signal }),
  );
}

export function useWaterSpecies(id: string): UseQueryResult<RouteOutput<typeof listWaterSpecies>> {
  return useQuery({
    queryKey: ['waters', 'species', id],
    queryFn: ({ signal }) => api(listWaterSpecies, { params: { id } }, { signal }),
  });
}

export function useReviews(id: string): PagedQuery<Review> {
  return usePagedQuery(['waters', 'reviews', id], (cursor, signal) =>
    api(listReviews, { params: { id }, query: { cursor } }, { signal }),
  );
}

export function useOwnReview(id: string): UseQueryResult<Review | null> {
  return useQuery({
    queryKey: ['waters', 'ownReview', id],
    queryFn: async ({ signal }) => (await api(getOwnReview, { params: { id } }, { signal })).review,
    enabled: useAccountId() !== null,
  });
}

export function useSaveReview(id: string): UseMutationResult<Review, Error, ReviewInput> {
  return useMutation({
    mutationFn: (body: ReviewInput) => api(saveReview, { params: { id }, body }),
    onSuccess: refreshWaters,
    meta: { ownErrors: true },
  });
}

export function useDeleteReview(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({ mutationFn: () => api(deleteReview, { params: { id } }), onSuccess: refreshWaters });
}

export function usePictures(id: string): PagedQuery<WaterPhoto> {
  return usePagedQuery(['waters', 'pictures', id], (cursor, signal) =>
    api(listWaterPhotos, { params: { id }, query: { cursor } }, { signal }),
  );
}

/** Gives null when the angler chooses no picture. */
export function useAddPicture(id: string): UseMutationResult<WaterPhoto | null, Error, void> {
  return useMutation({
    async mutationFn() {
      const photo = await pickPhoto('gallery');
      return photo && api(addWaterPhoto, { params: { id }, body: { key: await uploadPhoto(photo) } });
    },
    onSuccess: refreshWaters,
    meta: { ownErrors: true },
  });
}

export function useDeletePicture(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => api(deleteWaterPhoto, { params: { id } }),
    onSuccess: refreshWaters,
  });
}
