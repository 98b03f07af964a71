"""Edge-aware smoothing of class probabilities: the random walker with priors (Grady, 2005)."""

import cv2
import numpy as np
from scipy import sparse
from scipy.sparse.linalg import splu

from vision.arrays import FloatArray
from vision.raster import blur_image

# A colour step counts as an edge relative to the steps around it, so that a faint outline on a plain
# background stops the smoothing and the texture of a fabric does not.
CONTRAST_SIGMA = 5.0
MIN_SQUARED_CONTRAST = 0.5
MIN_AFFINITY = 0.003
DENOISING_SIGMA = 0.6


def smooth_probabilities(
    lab_image: FloatArray, priors: FloatArray, prior_weight: FloatArray, is_free: np.ndarray, domain: np.ndarray
) -> FloatArray:
    """Return probabilities, (height, width, classes), that follow `priors` and change at the image's edges.

    Only pixels of `is_free` are solved; the other pixels of `domain` hold their priors and act as seeds.
    `prior_weight` is the pull of a pixel's prior, relative to that of one neighbour of the same colour.
    """
    free_count = int(is_free.sum())
    if free_count == 0:
        return priors
    # Free pixels are numbered first, so that the system is the leading block of the graph.
    is_seed = domain & ~is_free
    node_indices = np.zeros(domain.shape, np.int32)
    node_indices[is_free] = np.arange(free_count)
    node_indices[is_seed] = free_count + np.arange(is_seed.sum())
    adjacency = _build_adjacency(lab_image, node_indices, is_free, domain)[:free_count]

    weights = prior_weight[is_free].astype(np.float64)
    system = sparse.diags_array(adjacency.sum(axis=1) + weights) - adjacency[:, :free_count]
    right_side = weights[:, None] * priors[is_free] + adjacency[:, free_count:] @ priors[is_seed]
    factors = splu(system.tocsc(), permc_spec="MMD_AT_PLUS_A", diag_pivot_thresh=0, options={"SymmetricMode": True})
    probabilities = priors.copy()
    probabilities[is_free] = factors.solve(right_side)
    return probabilities


def _build_adjacency(
    lab_image: FloatArray, node_indices: np.ndarray, is_free: np.ndarray, domain: np.ndarray
) -> sparse.csr_array:
    denoised = blur_image(lab_image, DENOISING_SIGMA)
    starts, ends, affinities = [], [], []
    for first, second in ((np.s_[:-1], np.s_[1:]), (np.s_[:, :-1], np.s_[:, 1:])):
        squared_step = cv2.transform(np.square(denoised[first] - denoised[second]), np.ones((1, 3)))
        squared_contrast = 2 * blur_image(np.sqrt(squared_step), CONTRAST_SIGMA) ** 2 + MIN_SQUARED_CONTRAST
        is_linked = domain[first] & domain[second] & (is_free[first] | is_free[second])
        starts.append(node_indices[first][is_linked])
        ends.append(node_indices[second][is_linked])
        affinities.append(np.exp(-2 * squared_step[is_linked] / squared_contrast[is_linked]) + MIN_AFFINITY)
    node_count = int(domain.sum())
    edges = (np.concatenate(affinities).astype(np.float64), (np.concatenate(starts), np.concatenate(ends)))
    adjacency = sparse.coo_array(edges, shape=(node_count, node_count))
    return (adjacency + adjacency.T).tocsr()
