import { renderHook } from '@testing-library/react-native';
import { useQueuedRefetch } from './useQueuedRefetch';

function renderQueuedRefetch({ isFetching }) {
  const refetch = jest.fn();
  const { result, rerender } = renderHook(useQueuedRefetch, { initialProps: { isFetching, refetch } });
  return {
    refetch,
    queueRefetch: () => result.current(),
    setIsFetching: value => rerender({ isFetching: value, refetch }),
  };
}

it('refetches at once when no request is in flight', () => {
  const { refetch, queueRefetch } = renderQueuedRefetch({ isFetching: false });

  queueRefetch();

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('defers calls during a request to one refetch after it', () => {
  const { refetch, queueRefetch, setIsFetching } = renderQueuedRefetch({ isFetching: true });
  queueRefetch();
  queueRefetch();
  expect(refetch).not.toHaveBeenCalled();

  setIsFetching(false);

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('does not refetch again when the deferred refetch ends', () => {
  const { refetch, queueRefetch, setIsFetching } = renderQueuedRefetch({ isFetching: true });
  queueRefetch();
  setIsFetching(false);

  setIsFetching(true);
  setIsFetching(false);

  expect(refetch).toHaveBeenCalledTimes(1);
});
