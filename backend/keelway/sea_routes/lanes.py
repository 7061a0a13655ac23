"""Shortest paths on the shipping-lane network of the `searoute` package."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from heapq import heapify, heappop, heappush
from math import inf

from keelway.ports.distance import Position, calculate_great_circle_nm
from keelway.sea_routes.geometry import Floats, calculate_distances_nm, convert_to_vectors


class Canal(StrEnum):
    SUEZ = "suez"
    PANAMA = "panama"


# The network's labels also cover each canal's approaches, which ports such as Suez and Balboa
# need. A canal is therefore closed only at the labelled lane that crosses this latitude.
_CANAL_GATE_LATITUDES = {Canal.SUEZ: 30.6, Canal.PANAMA: 9.07}
_CORINTH_CANAL_POSITION = (37.935, 22.985)
# Ice lanes stay usable for the ports on them, but never pay off as a transit.
_ICE_COST_FACTOR = 10


@dataclass(frozen=True, slots=True)
class LaneNetwork:
    """A node is an index into `positions`, `points` and `lanes`."""

    positions: list[Position]
    points: Floats
    lanes: list[list[tuple[int, float, Canal | None]]]
    """Per node: the neighbor, the cost in nautical miles and the canal that the lane passes."""


@cache
def load_lane_network() -> LaneNetwork:
    # Imported on first use: searoute loads networkx, which most processes never need.
    from searoute import setup_M

    graph = setup_M()
    # Normalizing longitudes merges the nodes that the network repeats beyond the antimeridian.
    node_positions = {node: (node[1], round((node[0] + 180) % 360 - 180, 6)) for node in graph}
    positions = sorted(set(node_positions.values()))
    indexes = {position: index for index, position in enumerate(positions)}
    network = LaneNetwork(positions, convert_to_vectors(positions), [[] for _ in positions])
    for first_node, second_node, passage in graph.edges(data="passage"):
        start, end = node_positions[first_node], node_positions[second_node]
        if not _is_corinth_canal(start, end):
            cost, canal = _calculate_cost(start, end), _find_canal(passage, start, end)
            network.lanes[indexes[start]].append((indexes[end], cost, canal))
            network.lanes[indexes[end]].append((indexes[start], cost, canal))
    return network


def _calculate_cost(start: Position, end: Position) -> float:
    lat, lon = max(start, end)
    is_in_ice = lat > 66.5 and not -70 < lon < 55
    return calculate_great_circle_nm(start, end) * (_ICE_COST_FACTOR if is_in_ice else 1)


def _find_canal(passage: str | None, start: Position, end: Position) -> Canal | None:
    for canal, gate_lat in _CANAL_GATE_LATITUDES.items():
        if passage == canal and (start[0] < gate_lat) != (end[0] < gate_lat):
            return canal
    return None


def _is_corinth_canal(start: Position, end: Position) -> bool:
    """Identify the lane through the Corinth Canal, which is too narrow for most cargo ships."""
    lat, lon = _CORINTH_CANAL_POSITION
    return (start[1] < lon) != (end[1] < lon) and max(abs(start[0] - lat), abs(end[0] - lat)) < 0.3


def find_lane_path(
    start_costs: Mapping[int, float],
    end_costs: Mapping[int, float],
    destination: Position,
    closed_canals: Collection[Canal],
) -> tuple[float, list[int]]:
    """Return the cost and nodes of the cheapest path (A*) from any start node to any end node.

    `start_costs` and `end_costs` map a node to the cost between it and the port.
    """
    network = load_lane_network()
    estimates = calculate_distances_nm(network.points, convert_to_vectors([destination])).tolist()
    costs = dict(start_costs)
    predecessors: dict[int, int] = {}
    queue = [(cost + estimates[node], cost, node) for node, cost in costs.items()]
    heapify(queue)
    best_cost, last_node = inf, None
    while queue and queue[0][0] < best_cost:
        _, cost, node = heappop(queue)
        if cost > costs[node]:
            continue
        if cost + end_costs.get(node, inf) < best_cost:
            best_cost, last_node = cost + end_costs[node], node
        for neighbor, lane_cost, canal in network.lanes[node]:
            new_cost = cost + lane_cost
            if new_cost < costs.get(neighbor, inf) and canal not in closed_canals:
                costs[neighbor], predecessors[neighbor] = new_cost, node
                heappush(queue, (new_cost + estimates[neighbor], new_cost, neighbor))

    if last_node is None:
        raise ValueError(f"No lane reaches {destination} with closed_canals={closed_canals}")
    nodes = [last_node]
    while nodes[-1] in predecessors:
        nodes.append(predecessors[nodes[-1]])
    return best_cost, nodes[::-1]
